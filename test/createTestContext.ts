import {createLoaderApp} from './createLoaderApp'

/** One loader context on fakes, for a test that needs neither the services nor the store. */
export async function createTestContext(options = {}) {
  return (await createLoaderApp(options)).createContext()
}
