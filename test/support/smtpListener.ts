import { simpleParser } from "mailparser"
import { once } from "node:events"
import { SMTPServer } from "smtp-server"

/** A real mail server on loopback. While `isAway`, it turns connections down. The next recipients get `refusals`. */
export async function startSmtpListener() {
  const listener = { mails: [], isAway: false, turnedDown: 0, refusals: [] }
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom(_address, _session, done) {
      if (!listener.isAway) return done()
      listener.turnedDown++
      done(Object.assign(new Error("Try again later"), { responseCode: 451 }))
    },
    onRcptTo(_address, _session, done) {
      const reply = listener.refusals.shift()
      done(reply && Object.assign(new Error(reply.slice(4)), { responseCode: parseInt(reply) }))
    },
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address)
      const mail = await simpleParser(stream).catch((error) => void done(error))
      if (!mail) return
      listener.mails.push({ ...mail, recipients })
      done()
    },
  })
  // A sender that is killed leaves a broken connection behind.
  smtp.on("error", () => undefined)
  await once(smtp.listen(0, "127.0.0.1"), "listening")

  return Object.assign(listener, {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mailsTo: (address) => listener.mails.filter(({ recipients }) => recipients.includes(address)),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  })
}
