import { departmentNames, departments, type Department } from "@zwirn/contract/catalogue/department"
import { useLanguage } from "@/lib/i18n/language"
import { TopTabs } from "@/ui/nav/TopTabs"

export function DepartmentTabs(props: { selected: Department; onSelect: (department: Department) => void }) {
  const language = useLanguage()
  return <TopTabs tabs={departments.map((key) => ({ key, label: departmentNames[key][language] }))} {...props} />
}
