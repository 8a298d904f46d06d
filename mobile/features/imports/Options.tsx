import type { ImportKind } from "@zwirn/contract/imports/fieldNames"
import type { Choices } from "@zwirn/contract/imports/import"
import { DepartmentChips } from "@/features/consoleKit/forms/ChoiceChips"
import { Tick } from "@/features/consoleKit/forms/Tick"
import { Panel } from "@/features/consoleKit/record/Panel"
import { useImportTexts } from "./texts"

interface Props {
  kind: ImportKind
  choices: Choices
  onChange: (choices: Choices) => void
}

export function Options({ kind, choices, onChange }: Props) {
  const t = useImportTexts()
  return (
    <Panel title={t("options")}>
      {kind === "catalogue" && (
        <DepartmentChips
          label={t("department")}
          none={t("noDepartment")}
          value={choices.department}
          onChange={(department) => onChange({ ...choices, department })}
        />
      )}
      <Tick
        label={t("full")}
        detail={t(`${kind}Full`)}
        value={choices.full}
        onChange={(full) => onChange({ ...choices, full })}
      />
    </Panel>
  )
}
