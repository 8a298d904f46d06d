/** Prints what each visit found. Findings travel as annotations, since a failed test would cost a new browser and shop. */
export default class TourReporter {
  visits = 0
  faulty = 0

  onError({ stack }) {
    console.error(stack)
  }

  onTestEnd({ title }, { annotations, errors }) {
    const faults = [...annotations.map(({ description }) => description), ...errors.map(({ message }) => message)]
    this.visits++
    if (faults.length === 0) return
    this.faulty++
    console.log([title, ...faults].join("\n  "))
  }

  onEnd({ status, duration }) {
    console.log(`${this.visits} visits in ${Math.round(duration / 1000)} s, ${this.faulty} with faults`)
    return { status: this.faulty > 0 ? "failed" : status }
  }
}
