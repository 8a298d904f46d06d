import { sampleId } from "./samples"

const [text, at] = ["Does the dress run small?", "2027-01-04T17:02:00.000Z"]

export const ticket = {
  id: sampleId(60),
  number: "S-10001",
  subject: "Size",
  status: "open",
  order: null,
  lastMessageAt: at,
  preview: text,
  unread: false,
  messages: [{ position: 1, from: "customer", agentName: null, text, at }],
}
