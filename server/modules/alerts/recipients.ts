/** Whoever has asked for deletion gets no alert, so none can be written behind the back of their erasure. */
export const isStaying = (userId: string) =>
  `EXISTS (SELECT FROM users WHERE users.id = ${userId} AND deletion_requested_at IS NULL)`

export const isMember = (userId: string) => `EXISTS (SELECT FROM members WHERE members.user_id = ${userId})`
