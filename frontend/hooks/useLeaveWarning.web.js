import { useEffect } from 'react';

const warn = (event) => event.preventDefault();

/** Has the browser ask before Back or closing the tab leaves the app. */
export function useLeaveWarning(wanted) {
  useEffect(() => {
    if (!wanted) return undefined;
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [wanted]);
}
