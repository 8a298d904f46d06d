import type { Pixels } from "@zwirn/scanner"
import { ImageManipulator, SaveFormat, type ImageManipulatorContext, type ImageRef } from "expo-image-manipulator"
import { decode } from "jpeg-js"
import type { Photo, PhotoReader } from "@/lib/device/photoReader"
import { JPEG_QUALITY, scalingSteps, type Cut } from "@/lib/photoCuts"

// A 200-megapixel photo would take 800 MB as a bitmap.
const LOAD_BOUNDS = { maxWidth: 4096, maxHeight: 4096 }
// jpeg-js can't pause, so it gets a picture in bands, and taps are answered between them.
const BAND_PIXELS = 60_000
const JPEG_BLOCK = 16
const CHANNELS = 3

export interface PhotoStorage {
  bytesAt(uri: string): Promise<Uint8Array>
  discard(photo: Photo): void
}

/** Bitmaps lie outside JavaScript's heap, so they are released as soon as they have served. */
export async function withRendered<Result>(
  context: ImageManipulatorContext,
  work: (image: ImageRef) => Promise<Result>,
) {
  const image = await context.renderAsync().finally(() => context.release())
  try {
    return await work(image)
  } finally {
    image.release()
  }
}

const cutOut = (image: ImageRef, cut: Cut) =>
  scalingSteps(cut).reduce((context, size) => context.resize(size), ImageManipulator.manipulate(image).crop(cut.area))

/** Turns, crops and scales natively. The manipulator gives out no pixels, so the result travels as small JPEG files. */
export function manipulatorPhotoReader(storage: PhotoStorage): PhotoReader {
  async function unpackBand(band: ImageRef) {
    const { uri } = await band.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    const jpeg = await storage.bytesAt(uri).finally(() => storage.discard(uri))
    return decode(jpeg, { useTArray: true, formatAsRGBA: false }).data
  }

  async function unpack(image: ImageRef): Promise<Pixels> {
    const { width, height } = image
    const data = new Uint8Array(width * height * CHANNELS)
    const rows = Math.ceil(BAND_PIXELS / width / JPEG_BLOCK) * JPEG_BLOCK
    for (let originY = 0; originY < height; originY += rows) {
      const area = { originX: 0, originY, width, height: Math.min(rows, height - originY) }
      const band = await withRendered(ImageManipulator.manipulate(image).crop(area), unpackBand)
      data.set(band, originY * width * CHANNELS)
    }
    return { width, height, data, channels: CHANNELS }
  }

  return {
    async consume(photo, work) {
      try {
        return await withRendered(ImageManipulator.manipulate(photo, LOAD_BOUNDS), (image) =>
          work({
            width: image.width,
            height: image.height,
            pixelsOf: (cut) => withRendered(cutOut(image, cut), unpack),
          }),
        )
      } finally {
        storage.discard(photo)
      }
    },
  }
}
