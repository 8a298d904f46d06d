// Parts of statements that read `tickets t`.

const PREVIEW_LENGTH = 160

export const IS_UNREAD = "t.answer_position > t.read_position"

export const SUMMARY = `
  t.id, 'S-' || t.serial AS number, t.subject, t.status, ${IS_UNREAD} AS unread,
  to_json(t.last_message_at) AS "lastMessageAt",
  (SELECT json_build_object('id', o.id, 'number', o.number) FROM orders o WHERE o.id = t.order_id) AS "order",
  (SELECT left(m.text, ${PREVIEW_LENGTH}) FROM ticket_messages m
   WHERE m.ticket_id = t.id AND m.position = t.last_position) AS preview`

export const MESSAGES = `
  (SELECT json_agg(json_build_object(
            'position', m.position, 'from', CASE WHEN m.agent_id IS NULL THEN 'customer' ELSE 'agent' END,
            'agentName', (SELECT nullif(a.first_name, '') FROM users a WHERE a.id = m.agent_id),
            'text', m.text, 'at', m.sent_at) ORDER BY m.position)
   FROM ticket_messages m WHERE m.ticket_id = t.id) AS messages`

export const FOR_STAFF = `
  to_json(t.status_since) AS "statusSince",
  (SELECT json_build_object('id', u.id, 'email', u.email, 'firstName', u.first_name, 'lastName', u.last_name,
                            'language', u.language)
   FROM users u WHERE u.id = t.user_id) AS customer`
