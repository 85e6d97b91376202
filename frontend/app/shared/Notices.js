import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { toast } from '../../components/kit';
import { Notifier } from '../../services/alerts/Notifier';

const TOAST_OF = { good: 'success', info: 'info', warning: 'error', danger: 'error' };

function show({ title, body, tone, quiet }) {
  AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
  if (!quiet) toast[TOAST_OF[tone]](body, title);
}

/** Shows and speaks what `Notifier` raises while the app is in front. */
export function Notices() {
  useEffect(() => Notifier.onMessage(show), []);
  return null;
}
