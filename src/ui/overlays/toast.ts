export interface Toast {
  kind: 'success' | 'error' | 'info';
  message: string;
  action?: {label: string; onPress(): unknown};
}

const listeners = new Set<() => void>();
let current: Toast | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

function show(next: Toast | null) {
  clearTimeout(timer);
  current = next;
  if (next) {
    const readingMs = Math.min(2500 + next.message.length * 40, 8000);
    timer = setTimeout(() => show(null), next.kind === 'error' || next.action ? readingMs + 2000 : readingMs);
  }
  listeners.forEach(listener => listener());
}

const ofKind = (kind: Toast['kind']) => (message: string, action?: Toast['action']) => show({kind, message, action});

/** One at a time: a new toast replaces the last. */
export const toast = {success: ofKind('success'), error: ofKind('error'), info: ofKind('info'), hide: () => show(null)};

export const currentToast = () => current;

export function watchToast(listener: () => void) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}
