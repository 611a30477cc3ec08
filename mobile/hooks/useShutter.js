import { useState } from 'react';
import { capture } from '../services/capture.js';
import { knock } from '../services/haptics.js';
import { showToast } from '../services/toast.js';
import { useServices } from './useServices.js';

/**
 * Works a LiveCamera. `attempt` is its key: after a failed shot it starts afresh, which frees a
 * camera that has hung.
 * @returns {{ state: 'starting' | 'ready' | 'taking' | 'unavailable' }}
 */
export function useShutter(cameraRef, onPicture) {
  const { log } = useServices();
  const [state, setState] = useState('starting');
  const [attempt, setAttempt] = useState(0);

  function restart() {
    setState('starting');
    setAttempt((count) => count + 1);
  }

  async function take() {
    knock();
    setState('taking');
    try {
      onPicture(await capture(cameraRef.current));
      setState('ready');
    } catch (error) {
      log(error);
      showToast("The camera didn't take that photo. Try again.", { tone: 'danger' });
      restart();
    }
  }

  const events = {
    onCameraReady: () => setState((now) => (now === 'starting' ? 'ready' : now)),
    onMountError: () => setState('unavailable'),
  };

  return { state, attempt, events, take, restart };
}
