import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from "node:crypto"

const CIPHER = "aes-256-gcm"
const NONCE_BYTES = 12
const TAG_BYTES = 16

/** What the server does with APP_SECRET, so that a copy of the database alone gives nothing away. */
export interface Secrets {
  /** A keyed hash, for values that are too short to survive a plain one. */
  fingerprint(text: string): string
  seal(text: string): string
  unseal(sealed: string): string
}

export function createSecrets(appSecret: string): Secrets {
  const keyFor = (use: string) => Buffer.from(hkdfSync("sha256", appSecret, "zwirn", use, 32))
  const [fingerprintKey, sealKey] = [keyFor("fingerprint"), keyFor("seal")]

  return {
    fingerprint: (text) => createHmac("sha256", fingerprintKey).update(text).digest("base64url"),

    seal(text) {
      const nonce = randomBytes(NONCE_BYTES)
      const cipher = createCipheriv(CIPHER, sealKey, nonce)
      return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString("base64")
    },

    unseal(sealed) {
      const bytes = Buffer.from(sealed, "base64")
      const decipher = createDecipheriv(CIPHER, sealKey, bytes.subarray(0, NONCE_BYTES))
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES))
      return Buffer.concat([decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]).toString()
    },
  }
}
