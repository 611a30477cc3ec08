import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { holdDevice } from '../sync/device.js';
import { keepInSync, watchConnection } from '../sync/schedule.js';
import { stopAll } from '../utils/stopAll.js';
import { DeviceContext } from './DeviceContext.js';
import { createQueryClient, keepQueriesFresh } from './queryClient.js';
import { showSyncNotices } from './syncNotices.js';

function useOpenDevice(services) {
  const [attempt, setAttempt] = useState(0);
  const [opening, setOpening] = useState({});

  useEffect(() => {
    const { opened, release } = holdDevice(services, (takeOver) => setOpening({ takeOver }));
    const stops = [release];
    let isWanted = true;

    function start(device) {
      const { connection, session } = device;
      const showSession = ({ workspace }) => setOpening({ device, workspace });
      showSession(session.state.getState());
      stops.push(
        session.state.subscribe(showSession),
        connection.online.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
        watchConnection(connection, services),
      );
    }

    opened.then(
      (device) => isWanted && start(device),
      (error) => setOpening({ error, reopen: () => setAttempt(attempt + 1) }),
    );
    return () => {
      isWanted = false;
      stopAll(stops)();
    };
  }, [services, attempt]);

  return opening;
}

/** Opens the device's database and session, and keeps the signed-in user's work in sync. */
export function DeviceProvider({ services, children }) {
  const opening = useOpenDevice(services);
  const { device, workspace } = opening;
  const [queryClient] = useState(createQueryClient);
  const value = useMemo(() => ({ services, ...opening }), [services, opening]);

  useEffect(() => {
    if (!workspace) return undefined;
    services.background.protectWork().catch(services.log);
    return stopAll([
      keepQueriesFresh(queryClient, workspace),
      showSyncNotices(workspace.events),
      keepInSync(workspace, device.connection, services),
    ]);
  }, [services, device, workspace, queryClient]);

  return (
    <DeviceContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DeviceContext>
  );
}
