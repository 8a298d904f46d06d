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

function LegalText({ page }: { page: LegalPageName }) {
  return (
    <Loaded query={useRouteQuery(legalRoutes.page, { page })} skeleton={<PageSkeleton />}>
      {({ title, sections }) => (
        <Page ground="white" title={title}>
          <Stitch />
          {sections.map(({ heading, paragraphs }) => (
            <View key={heading} className="mt-3 gap-2">
              <Heading level={2} size="body">
                {heading}
              </Heading>
              {paragraphs.map((paragraph) => (
                <Text key={paragraph} selectable tone="secondary">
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
