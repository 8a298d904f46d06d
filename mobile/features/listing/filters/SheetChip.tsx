import { useState, type ReactNode } from "react"
import { View } from "react-native"
import { Sheet } from "@/ui/layout/Sheet"
import { Chip } from "@/ui/primitives/Chip"

interface Props<Value> {
  title: string
  /** The chosen option's name. It takes the title's place on the chip. */
  chosen?: string
  onChoose: (value: Value) => void
  children: (choose: (value: Value) => void) => ReactNode
}

/** A chip that opens a sheet of options, of which one tap picks one. */
export function SheetChip<Value>({ title, chosen, onChoose, children }: Props<Value>) {
  const [isOpen, setOpen] = useState(false)

  function choose(value: Value) {
    setOpen(false)
    onChoose(value)
  }

  return (
    <View>
      <Chip
        label={chosen ?? title}
        spokenLabel={chosen ? `${title}: ${chosen}` : title}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={title}>
            {children(choose)}
          </View>
        </Sheet>
      )}
    </View>
  )
}
