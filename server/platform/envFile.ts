import { config } from "dotenv"

/** Adds what .env sets to the environment. What the environment already has stays. */
export const loadEnvFile = () => void config({ quiet: true })
