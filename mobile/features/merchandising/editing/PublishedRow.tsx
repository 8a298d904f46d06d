import { departmentNames, type Department } from "@zwirn/contract/catalogue/department"
import { RecordRow } from "@/features/consoleKit/list/RecordRow"
import { useFormats } from "@/lib/i18n/formats"
import { useLanguage } from "@/lib/i18n/language"
import { usePublication } from "./Publication"
import { Thumbnail } from "./Thumbnail"

interface Published {
  id: string
  title: string
  image: string
  publishedAt: string | null
  department?: Department
  filter?: { department?: Department }
}

/** A trend or an outfit in its list. */
export function PublishedRow({ item }: { item: Published }) {
  const { id, title, image, publishedAt, filter, department = filter?.department } = item
  const language = useLanguage()
  const { date } = useFormats()
  return (
    <RecordRow
      id={id}
      title={title}
      detail={department && departmentNames[department][language]}
      note={publishedAt ? date(publishedAt) : undefined}
      badge={usePublication(publishedAt).badge}
      lead={<Thumbnail source={image} />}
    />
  )
}
