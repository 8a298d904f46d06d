import { departmentNames, departments } from "@zwirn/contract/catalogue/department"
import type { ImportKind } from "@zwirn/contract/imports/fieldNames"
import type { Choices } from "@zwirn/contract/imports/import"
import { ChoiceChips } from "@/features/console/kit/ChoiceChips"
import { useLanguage } from "@/lib/i18n/language"
import { Card } from "@/ui/layout/Card"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { Text } from "@/ui/primitives/Text"
import { useImportTexts } from "./texts"

const DEPARTMENTS = ["none", ...departments] as const

interface Props {
  kind: ImportKind
  choices: Choices
  onChange: (choices: Choices) => void
}

export function Options({ kind, choices, onChange }: Props) {
  const t = useImportTexts()
  const language = useLanguage()
  return (
    <Card title={t("options")} className="gap-2">
      {kind === "catalogue" && (
        <>
          <Text size="small" tone="secondary">
            {t("department")}
          </Text>
          <ChoiceChips
            label={t("department")}
            options={DEPARTMENTS}
            labelOf={(one) => (one === "none" ? t("noDepartment") : departmentNames[one][language])}
            value={choices.department ?? "none"}
            onChange={(one) => onChange({ ...choices, department: one === "none" ? undefined : one })}
          />
        </>
      )}
      <ChoiceRow
        role="checkbox"
        label={t("full")}
        detail={t(`${kind}Full`)}
        checked={choices.full}
        onPress={() => onChange({ ...choices, full: !choices.full })}
      />
    </Card>
  )
}
