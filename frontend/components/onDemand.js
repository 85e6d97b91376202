import { useEffect, useState } from 'react';

const RETRY_MS = 3000;

/** What the parts have in common, which the build keeps out of the first screen's way. */
const sharedTags = () => document.getElementById('shared-by-parts')?.content.children ?? [];
const tagLoads = new Map();

function loadTag(tag) {
  if (!tagLoads.has(tag)) {
    const copy = document.importNode(tag);
    const loading = new Promise((resolve, reject) => {
      copy.onload = resolve;
      copy.onerror = () => {
        tagLoads.delete(tag);
        copy.remove();
        reject(new Error(`${copy.src ?? copy.href} could not be loaded.`));
      };
    });
    tagLoads.set(tag, loading);
    document.head.append(copy);
  }
  return tagLoads.get(tag);
}

/** Every `import()` in the app goes through this, since its module may need the shared code. */
export const loadPart = (load) => Promise.all([...sharedTags()].map(loadTag)).then(load);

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
        loadPart(load).then(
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
