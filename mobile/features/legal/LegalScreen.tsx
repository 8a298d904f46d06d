import { legalPageName, legalRoutes, type LegalPageName } from "@zwirn/contract/legal/routes"
import { View } from "react-native"
import { useRouteQuery } from "@/lib/api/queries"
import type { ScreenProps } from "@/lib/navigation/routes"
import { Stitch } from "@/ui/brand/Stitch"
import { DeadEnd } from "@/ui/feedback/DeadEnd"
import { Loaded } from "@/ui/feedback/Loaded"
import { PageSkeleton } from "@/ui/feedback/Skeleton"
import { Page } from "@/ui/layout/Page"
import { Heading, Text } from "@/ui/primitives/Text"

export function LegalScreen({ route: { params } }: ScreenProps<"Legal">) {
  // A link can name any page.
  const page = legalPageName.safeParse(params.page).data
  return page ? <LegalText page={page} /> : <DeadEnd />
}

// At these scales "Geschäftsbedingungen" and "Marktüberwachungsstelle" still fit on a line.
const MAX_SCALES = { title: 1.3, heading: 1.7 }

function LegalText({ page }: { page: LegalPageName }) {
  return (
    <Loaded query={useRouteQuery(legalRoutes.page, { page })} skeleton={<PageSkeleton />}>
      {({ title, sections }) => (
        <Page ground="white">
          <Heading maxFontSizeMultiplier={MAX_SCALES.title}>{title}</Heading>
          <Stitch />
          {sections.map(({ heading, paragraphs }) => (
            <View key={heading} className="mt-3 gap-2">
              <Heading level={2} size="body" maxFontSizeMultiplier={MAX_SCALES.heading}>
                {heading}
              </Heading>
              {paragraphs.map((paragraph, index) => (
                <Text key={index} selectable tone="secondary">
                  {paragraph}
                </Text>
              ))}
            </View>
          ))}
        </Page>
      )}
    </Loaded>
  )
}
