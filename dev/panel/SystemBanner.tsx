import { type CSSProperties, type ReactNode, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

type SystemBannerProps = {
  label: string;
  shownMs: number;
  /** Without it, taps pass through to the app. */
  onTap?: () => void;
  children: ReactNode;
};

/** What the pretend phone drops over the app for a moment. A new `key` shows it again. */
export function SystemBanner({ label, shownMs, onTap, children }: SystemBannerProps) {
  const [gone, setGone] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setGone(true), shownMs);
    return () => clearTimeout(timer);
  }, [shownMs]);

  if (gone) return null;

  function tap() {
    setGone(true);
    onTap?.();
  }

  return createPortal(
    <button
      aria-label={label}
      style={{ ...BANNER, pointerEvents: onTap ? 'auto' : 'none' }}
      onClick={tap}
    >
      {children}
    </button>,
    document.body,
  );
}

const BANNER: CSSProperties = {
  position: 'fixed',
  top: 12,
  left: 12,
  zIndex: 10_000,
  display: 'grid',
  width: 'calc(100% - 24px)',
  padding: '12px 16px',
  border: 0,
  borderRadius: 20,
  background: '#26302b',
  boxShadow: '0 6px 18px rgba(0, 0, 0, 0.35)',
  color: 'white',
  font: '15px/1.4 system-ui, sans-serif',
  textAlign: 'left',
  whiteSpace: 'pre-line',
  overflowWrap: 'anywhere',
  cursor: 'pointer',
};
