import {type ReactElement, useEffect, useMemo, useReducer, useState} from 'react'
import {StyleSheet, Text} from 'react-native'

import {DARK_PALETTE} from '@styles/palette'

import {App} from '../src/App'
import type {DevSession} from './launch/startSession'
import {createMenuItems} from './menu/createMenuItems'

function SessionView({session}: {session: DevSession}): ReactElement {
  const [appKey, remountApp] = useReducer((key: number) => key + 1, 0)
  const menuItems = useMemo(() => createMenuItems(session, remountApp), [session])
  const {DevMenu} = session.host
  return (
    <>
      <App key={appKey} services={session.services} />
      <DevMenu items={menuItems} />
    </>
  )
}

export function DevRoot({pendingSession}: {pendingSession: Promise<DevSession>}): ReactElement | null {
  const [session, setSession] = useState<DevSession>()
  const [error, setError] = useState<Error>()

  useEffect(() => {
    pendingSession.then(setSession, setError)
  }, [pendingSession])

  if (error) {
    return (
      <Text role="alert" style={styles.error}>
        The dev entry could not start. {error.message}
      </Text>
    )
  }
  return session ? <SessionView session={session} /> : null
}

const styles = StyleSheet.create({
  error: {flex: 1, padding: 48, fontSize: 16, color: DARK_PALETTE.danger, backgroundColor: DARK_PALETTE.background}
})
