import { space, widths } from "@/theme/tokens"
import { useColumn } from "../layout/useColumn"
import { Picture } from "./Picture"

/** As wide as the content of a `Page`. */
export function PagePicture({ source, ratio }: { source: string; ratio: number }) {
  const width = Math.min(useColumn().width, widths.form) - 2 * space.page
  return <Picture source={source} width={width} height={width / ratio} className="rounded-card" />
}
