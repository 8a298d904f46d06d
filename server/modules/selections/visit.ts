/** A look at Home, whose sections are parts of one statement. All but `isMember` are its placeholders. */
export interface Visit {
  language: string
  department: string
  now: string
  isMember: boolean
}

/** A campaign or a trend shows in its filter's department, or in all if the filter names none. */
export const showsIn = (department: string) => `coalesce(filter ->> 'department', ${department}) = ${department}`
