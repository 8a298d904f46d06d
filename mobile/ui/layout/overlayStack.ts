import { useId, useLayoutEffect, type ReactNode } from "react"
import { create } from "zustand"

export interface Layer {
  label: string
  onClose: () => void
  children: ReactNode
}

const useLayers = create(() => ({ layers: new Map<string, Layer>() }))

function change(edit: (layers: Map<string, Layer>) => unknown) {
  const layers = new Map(useLayers.getState().layers)
  edit(layers)
  useLayers.setState({ layers })
}

/** Enters an overlay among the open ones. Tells whether it lies on another, and which ones lie on it. */
export function useOverlayStack(layer: Layer) {
  const id = useId()
  useLayoutEffect(() => change((layers) => layers.set(id, layer)), [id, layer])
  useLayoutEffect(() => () => change((layers) => layers.delete(id)), [id])

  const [lowest, ...above] = useLayers().layers
  return { liesOnAnother: lowest !== undefined && lowest[0] !== id, above }
}
