import { useEffect, useState, type ReactNode } from 'react';

interface SingleTabGuardProps {
  children: ReactNode;
}

const LOCK_TIMEOUT_MS = 1000;

/** False on an insecure origin, such as the dev server's LAN address. */
const HAS_WEB_LOCKS = 'locks' in navigator;

/** Renders `children` once no other tab does, because only one tab can open the database. */
export function SingleTabGuard({ children }: SingleTabGuardProps): ReactNode {
  const [lockStatus, setLockStatus] = useState<'pending' | 'blocked' | 'acquired'>('pending');

  useEffect(() => {
    if (!HAS_WEB_LOCKS) return;
    const timer = setTimeout(() => setLockStatus('blocked'), LOCK_TIMEOUT_MS);
    const { promise: lockRelease, resolve: releaseLock } = Promise.withResolvers<void>();
    void navigator.locks.request('database', () => {
      clearTimeout(timer);
      setLockStatus('acquired');
      return lockRelease;
    });
    return () => {
      clearTimeout(timer);
      releaseLock();
    };
  }, []);

  if (!HAS_WEB_LOCKS || lockStatus === 'acquired') return children;
  if (lockStatus === 'pending') return null;
  return (
    <p style={{ margin: 'auto', padding: 32, font: '16px/25px system-ui', textAlign: 'center' }}>
      The preview is open in another tab. Close that tab to continue here.
    </p>
  );
}
