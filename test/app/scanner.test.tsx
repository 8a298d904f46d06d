import { beforeEach, expect, it, jest } from "@jest/globals"
import { focusManager, onlineManager } from "@tanstack/react-query"
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { notificationAsync } from "expo-haptics"
import { launchImageLibraryAsync } from "expo-image-picker"
import { openSettings } from "expo-linking"
import { noteScan, useScans } from "@/store/scans"
import { variant } from "../stand-in/samples"
import { openApp, passTime, press, standInPerTest, storedOnPhone, takeOverTimers, type } from "./support/app"
import { labelAt, paint } from "./support/label"

const mockCamera = { permission: {}, request: jest.fn(), takePicture: jest.fn() }

jest.mock("expo-camera", () => {
  const { createElement, useImperativeHandle } = jest.requireActual("react")
  return {
    useCameraPermissions: jest.requireActual("expo").createPermissionHook({
      getMethod: async () => mockCamera.permission,
      requestMethod: () => mockCamera.request(),
    }),
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: mockCamera.takePicture }))
      return createElement("Camera", { ...props, testID: "camera" })
    },
  }
})
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }))
jest.mock("expo-haptics")

const standIn = standInPerTest()

const GRANTED = { granted: true, canAskAgain: true }
const DENIED_FOR_GOOD = { granted: false, canAskAgain: false }
const SHUTTER = "Photograph the barcode"
const SIZE = { width: 480, height: 240 }
const [label, wall, night] = [labelAt(240, 120, 3), () => 200, () => 20].map((greyAt) => paint(SIZE, greyAt))

// Here a photo is its pixels.
const photoReader = { consume: (photo, work) => work({ ...SIZE, pixelsOf: async () => photo }) }
const camera = () => screen.queryByTestId("camera", { includeHiddenElements: true })
const lookUps = () => standIn.callsTo(catalogueRoutes.variantByEan).map(({ query }) => query.get("ean"))
const setAppInFront = (isInFront) => act(() => focusManager.setFocused(isInFront))
const expectProduct = async () => expect(await screen.findByRole("radio", { name: "Size M" })).toBeChecked()

async function openCamera() {
  await openApp(standIn, "scan", { photoReader })
  await waitFor(() => expect(camera()).not.toBeNull())
  await fireEvent(camera(), "cameraReady")
}

async function photograph(photo) {
  mockCamera.takePicture.mockResolvedValue(photo)
  await press(SHUTTER)
}

beforeEach(() => {
  jest.clearAllMocks()
  focusManager.setFocused(true)
  mockCamera.permission = GRANTED
  mockCamera.request.mockImplementation(async () => mockCamera.permission)
})

it("a read is felt and opens the variant, and a double tap takes one photo", async () => {
  await openCamera()
  let deliver
  await photograph(new Promise((resolve) => (deliver = resolve)))
  await press(SHUTTER)
  await act(() => deliver(label))

  await expectProduct()
  expect(mockCamera.takePicture.mock.calls).toEqual([[{ pictureRef: true, shutterSound: false }]])
  expect(notificationAsync).toHaveBeenCalledTimes(1)
  expect(lookUps()).toEqual([variant.ean])
  expect(camera()).toBeNull()
})

it("the camera stops in the background, and comes back with its torch off", async () => {
  await openCamera()
  await press("Torch", "switch")
  expect(camera()).toHaveProp("enableTorch", true)

  await setAppInFront(false)
  expect(camera()).toBeNull()
  await setAppInFront(true)
  expect(camera()).toHaveProp("enableTorch", false)
  expect(screen.getByRole("button", { name: SHUTTER })).toBeDisabled()
  expect(mockCamera.request).not.toHaveBeenCalled()
})

it("a camera that is denied for good leads to the settings, and starts once it is allowed there", async () => {
  mockCamera.permission = DENIED_FOR_GOOD
  await openApp(standIn, "scan")
  await press("Open settings")
  expect(openSettings).toHaveBeenCalled()
  expect(screen.queryByText("Allow the camera")).toBeNull()

  await setAppInFront(false)
  mockCamera.permission = GRANTED
  await setAppInFront(true)
  await waitFor(() => expect(camera()).not.toBeNull())
  expect(mockCamera.request).toHaveBeenCalledTimes(1)
})

it("when the camera won't start, a typed number is checked before it is sent", async () => {
  await openCamera()
  await fireEvent(camera(), "mountError")
  await type("Number under the barcode", "4006381")
  await press("Find the item")
  expect(await screen.findByText("The number under the barcode has 13 digits.")).toBeOnTheScreen()

  await type("Number under the barcode", " 4 006381 333931 ")
  await press("Find the item")
  await expectProduct()
  expect(lookUps()).toEqual([variant.ean])
})

it("each kind of miss gets its own hint, and the next photo can still succeed", async () => {
  await openCamera()
  for (const [photo, hint] of [
    [wall, /^No barcode found/],
    [night, /too dark/],
    [wall, /type the number\.$/],
  ]) {
    await photograph(photo)
    expect(await screen.findByRole("alert", { name: hint })).toBeOnTheScreen()
  }
  mockCamera.takePicture.mockRejectedValue(new Error("Image could not be captured"))
  await press(SHUTTER)
  expect(await screen.findByText(/could not be processed/)).toBeOnTheScreen()
  expect(lookUps()).toEqual([])

  await photograph(label)
  await expectProduct()
})

it("a closed gallery changes nothing, and a chosen photo is read", async () => {
  await openCamera()
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null })
  await press("Choose a photo")
  expect(screen.getByText(/^Your size isn't on the rail/)).toBeOnTheScreen()

  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: label }] })
  await press("Choose a photo")
  await expectProduct()
})

it("an answer that comes after the scanner was closed opens nothing, and is kept", async () => {
  const answer = standIn.slow(catalogueRoutes.variantByEan)
  await openCamera()
  await photograph(label)
  await waitFor(() => expect(lookUps()).toHaveLength(1))
  await press("Close")
  answer()

  await waitFor(() => expect(useScans.getState().scans).toMatchObject([{ finding: { variantId: variant.id } }]))
  expect(screen.getByLabelText("Home")).toBeSelected()
})

it("a label that is scanned again offline is not answered from memory", async () => {
  await openCamera()
  await photograph(label)
  await expectProduct()
  await press("Back")
  await fireEvent(camera(), "cameraReady")

  standIn.fail()
  await photograph(label)
  expect(await screen.findByText(/^You're offline\. The number is saved/)).toBeOnTheScreen()
  expect(useScans.getState().scans).toHaveLength(1)
})

it("a look-up that timed out is kept, and can be tried again", async () => {
  takeOverTimers()
  standIn.slow(catalogueRoutes.variantByEan)
  await openCamera()
  await photograph(label)
  await waitFor(() => expect(lookUps()).toHaveLength(1))
  await passTime(15_000)
  expect(await screen.findByText(/^This is taking too long/)).toBeOnTheScreen()
  expect(await storedOnPhone()).toContain(variant.ean)

  await waitFor(() => expect(lookUps()).toHaveLength(2))
  standIn.recover(catalogueRoutes.variantByEan)
  await press("Try again")
  await expectProduct()
})

it("a label that waits from the last run is settled when the connection returns", async () => {
  noteScan(variant.ean, { status: "waiting" })
  standIn.fail()
  await openApp(standIn, "scan/recent")
  expect(await screen.findByText("We'll look for it once you have a connection.")).toBeOnTheScreen()
  await screen.findAllByText(/^Offline/)

  standIn.refuse(catalogueRoutes.variantByEan, 404, { message: "Item not found in the online range." })
  standIn.recover()
  await act(() => onlineManager.setOnline(true))
  expect(await screen.findByText("Item not found in the online range.")).toBeOnTheScreen()
  await press("Remove 4 006381 333931")
  expect(await screen.findByText("Nothing scanned yet")).toBeOnTheScreen()
})
