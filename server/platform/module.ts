import type { Endpoint } from "./http/endpoint"
import type { Worker } from "./jobs/worker"

export interface ServerModule {
  endpoints?: Endpoint[]
  workers?: Worker[]
}
