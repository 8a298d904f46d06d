import { AccountScreen } from "@/features/account/AccountScreen"
import { ChangeEmailScreen } from "@/features/account/ChangeEmailScreen"
import { ChangePasswordScreen } from "@/features/account/ChangePasswordScreen"
import { DataExportScreen } from "@/features/account/DataExportScreen"
import { DeleteAccountScreen } from "@/features/account/DeleteAccountScreen"
import { ProfileScreen } from "@/features/account/ProfileScreen"
import { AddressesScreen } from "@/features/addresses/AddressesScreen"
import { EditAddressScreen } from "@/features/addresses/EditAddressScreen"
import { AlertSettingsScreen } from "@/features/alerts/AlertSettingsScreen"
import { AlertsScreen } from "@/features/alerts/AlertsScreen"
import { RegisterScreen } from "@/features/auth/RegisterScreen"
import { ResetPasswordScreen } from "@/features/auth/ResetPasswordScreen"
import { SignedInOnly } from "@/features/auth/SignedInOnly"
import { SignInScreen } from "@/features/auth/SignInScreen"
import { ApplyForCardScreen } from "@/features/card/ApplyForCardScreen"
import { CardScreen } from "@/features/card/CardScreen"
import { LinkCardScreen } from "@/features/card/LinkCardScreen"
import { CartScreen } from "@/features/cart/CartScreen"
import { CheckoutScreen } from "@/features/checkout/CheckoutScreen"
import { OrderConfirmationScreen } from "@/features/checkout/OrderConfirmationScreen"
import { ConsoleScreen } from "@/features/console/ConsoleScreen"
import { ContactScreen } from "@/features/contact/ContactScreen"
import { NewTicketScreen } from "@/features/contact/NewTicketScreen"
import { TicketScreen } from "@/features/contact/TicketScreen"
import { LegalScreen } from "@/features/legal/LegalScreen"
import { MenuScreen } from "@/features/navigation/MenuScreen"
import { OrderScreen } from "@/features/orders/OrderScreen"
import { OrdersScreen } from "@/features/orders/OrdersScreen"
import { WithdrawalScreen } from "@/features/orders/WithdrawalScreen"
import { ProductScreen } from "@/features/product/ProductScreen"
import { NewReturnScreen } from "@/features/returns/NewReturnScreen"
import { ReturnScreen } from "@/features/returns/ReturnScreen"
import { NewReceiptScreen } from "@/features/receipts/NewReceiptScreen"
import { PurchasesScreen } from "@/features/receipts/PurchasesScreen"
import { ReceiptsScreen } from "@/features/receipts/ReceiptsScreen"
import { RecentScansScreen } from "@/features/scanner/RecentScansScreen"
import { ScannerScreen } from "@/features/scanner/ScannerScreen"
import { StoresScreen } from "@/features/stores/StoresScreen"
import { StoreStockScreen } from "@/features/stores/StoreStockScreen"
import { DeadEnd } from "@/ui/feedback/DeadEnd"
import { browseScreens, Stack, withBackHeader, withoutHeader } from "./browseScreens"
import { TabNavigator } from "./TabNavigator"

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={withBackHeader}>
      <Stack.Screen name="Tabs" component={TabNavigator} options={withoutHeader} />
      <Stack.Screen name="Menu" component={MenuScreen} options={{ ...withoutHeader, animation: "slide_from_left" }} />
      {/* From iOS 26 on, a swipe anywhere leads back, and would compete with the gallery's. */}
      <Stack.Screen
        name="Product"
        component={ProductScreen}
        options={{ ...withoutHeader, fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="StoreStock" component={StoreStockScreen} />
      <Stack.Screen name="Stores" component={StoresScreen} />
      <Stack.Screen name="Scanner" component={ScannerScreen} options={{ ...withoutHeader, animation: "fade" }} />
      <Stack.Screen name="RecentScans" component={RecentScansScreen} />
      {browseScreens}
      <Stack.Screen name="Cart" component={CartScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="CustomerCard" component={CardScreen} />
      <Stack.Screen name="Contact" component={ContactScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Screen name="Console" component={ConsoleScreen} options={withoutHeader} />
      <Stack.Screen name="NotFound" component={DeadEnd} />
      <Stack.Group screenLayout={({ children }) => <SignedInOnly>{children}</SignedInOnly>}>
        <Stack.Screen name="Checkout" component={CheckoutScreen} />
        <Stack.Screen name="OrderConfirmation" component={OrderConfirmationScreen} />
        <Stack.Screen name="LinkCard" component={LinkCardScreen} />
        <Stack.Screen name="ApplyForCard" component={ApplyForCardScreen} />
        <Stack.Screen name="CardPurchases" component={PurchasesScreen} />
        <Stack.Screen name="Receipts" component={ReceiptsScreen} />
        <Stack.Screen name="NewReceipt" component={NewReceiptScreen} />
        <Stack.Screen name="Orders" component={OrdersScreen} />
        <Stack.Screen name="Order" component={OrderScreen} />
        <Stack.Screen name="Withdrawal" component={WithdrawalScreen} />
        <Stack.Screen name="NewReturn" component={NewReturnScreen} />
        <Stack.Screen name="Return" component={ReturnScreen} />
        <Stack.Screen name="Addresses" component={AddressesScreen} />
        <Stack.Screen name="EditAddress" component={EditAddressScreen} />
        <Stack.Screen name="Alerts" component={AlertsScreen} />
        <Stack.Screen name="AlertSettings" component={AlertSettingsScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="DataExport" component={DataExportScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="NewTicket" component={NewTicketScreen} />
        <Stack.Screen name="Ticket" component={TicketScreen} />
      </Stack.Group>
    </Stack.Navigator>
  )
}
