import { useEffect, useState } from 'react';

const RETRY_MS = 3000;

/**
 * For the browser app. `load` imports a module, and is first called when one of its components is
 * shown. The function that is returned gives those components by name. Each shows `Waiting` until
 * the module is there. React's `lazy` would not try again after a spell without signal.
 */
export function onDemand(load) {
  let loaded = null;

  function useModule() {
    const [state, setState] = useState({ module: loaded, failures: 0 });
    useEffect(() => {
      if (state.module) return undefined;
      const attempt = () =>
        load().then(
          (module) => {
            loaded = module;
            setState({ module, failures: 0 });
          },
          (error) => {
            console.warn(error);
            setState({ module: null, failures: state.failures + 1 });
          },
        );
      if (state.failures === 0) return void attempt();
      const timer = setTimeout(attempt, RETRY_MS);
      return () => clearTimeout(timer);
    }, [state]);
    return state;
  }

  return (name, Waiting) =>
    function OnDemand(props) {
      const { module, failures } = useModule();
      if (!module) return Waiting ? <Waiting failed={failures > 0} /> : null;
      const Component = module[name];
      return <Component {...props} />;
    };
}
