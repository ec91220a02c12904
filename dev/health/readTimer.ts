/** The time spent on generating and aggregating records. The screen benchmark subtracts it. */
export const readTimer = {totalMs: 0}

/** Adds the duration of each method call on `reader` to `readTimer`. The methods must be synchronous. */
export function timeCalls<Reader extends object>(reader: Reader): Reader {
  return new Proxy(reader, {
    get(target, name) {
      const member = Reflect.get(target, name)
      if (typeof member !== 'function') return member
      return (...args: unknown[]) => {
        const startMs = performance.now()
        const result = member.apply(target, args)
        readTimer.totalMs += performance.now() - startMs
        return result
      }
    }
  })
}
