import { drawShape } from "./kit/drawShape"
import { writeRender } from "./renders"
import { type ShapeName, shapes } from "./shapes"

const isShape = (name: string): name is ShapeName => Object.hasOwn(shapes, name)

const asked = process.argv.slice(2)
for (const name of asked.length > 0 ? asked : Object.keys(shapes)) {
  if (!isShape(name)) {
    console.error(`There is no shape "${name}". Choose from: ${Object.keys(shapes).join(", ")}`)
    process.exit(1)
  }
  await writeRender(name, await drawShape(shapes[name]()))
  console.log(`Drew ${name}`)
}
