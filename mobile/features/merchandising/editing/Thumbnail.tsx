import { Picture } from "@/ui/media/Picture"

/** The picture before a list's row. */
export const Thumbnail = ({ source, square }: { source: string | null; square?: boolean }) => (
  <Picture
    source={source}
    width={square ? 56 : 42}
    height={56}
    drawnWidth={80}
    contentPosition={square ? "right" : "center"}
    className="rounded-tag"
  />
)
