import { typedCode, type CodeInCart } from "@zwirn/contract/discounts/discount"
import { useState } from "react"
import { View } from "react-native"
import { z } from "zod"
import { useAction } from "@/lib/forms/useAction"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useCartState } from "@/store/cart"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Field } from "@/ui/forms/Field"
import { SubmitButton } from "@/ui/forms/SubmitButton"
import { Card } from "@/ui/layout/Card"
import { Sheet } from "@/ui/layout/Sheet"
import { Icon } from "@/ui/primitives/Icon"
import { IconButton } from "@/ui/primitives/IconButton"
import { Tappable } from "@/ui/primitives/Tappable"
import { Text } from "@/ui/primitives/Text"
import { setDiscountCode } from "./api"
import { useCartTexts } from "./texts"

export function DiscountCode() {
  const t = useCartTexts()
  const code = useCartState(({ confirmed }) => confirmed?.discountCode)
  const [isEntering, setEntering] = useState(false)

  return (
    <>
      {code ? (
        <EnteredCode code={code} />
      ) : (
        <Tappable
          label={`${t("code")} ${t("redeem")}`}
          onPress={() => setEntering(true)}
          className="min-h-12 flex-row flex-wrap content-center items-center justify-between rounded-pill border border-border bg-surface px-4"
        >
          <Text size="small" tone="secondary">
            {t("code")}
          </Text>
          <Text size="small" weight="semibold">
            {t("redeem")}
          </Text>
        </Tappable>
      )}
      {isEntering && <CodeSheet onClose={() => setEntering(false)} />}
    </>
  )
}

const codeForm = z.object({ code: typedCode })

function CodeSheet({ onClose }: { onClose: () => void }) {
  const t = useCartTexts()
  const form = useCheckedForm(codeForm, { code: "" })
  const submit = form.submitTo(({ code }) => setDiscountCode(code).then(onClose))

  return (
    <Sheet title={t("code")} onClose={onClose}>
      <Field
        form={form}
        name="code"
        next={submit}
        label={t("yourCode")}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SubmitButton form={form} label={t("redeem")} onPress={submit} />
    </Sheet>
  )
}

function EnteredCode({ code: { code, problem } }: { code: CodeInCart }) {
  const t = useCartTexts()
  const common = useCommonTexts()
  const removal = useAction()

  return (
    <>
      <Card padding="rows" className="flex-row items-center gap-3">
        <Icon name="tag" />
        <View className="flex-1 py-2">
          <Text weight="semibold">{code}</Text>
          <Text size="small" tone={problem ? "warning-ink" : "success-ink"}>
            {problem?.message ?? t("redeemed")}
          </Text>
        </View>
        <IconButton
          icon="x"
          iconSize={18}
          label={common("removeNamed", { name: code })}
          onPress={() => removal.run(() => setDiscountCode(null))}
          className="-mr-3"
        />
      </Card>
      <FailureNotice error={removal.failure} />
    </>
  )
}
