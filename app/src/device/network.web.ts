const events = ['online', 'offline', 'visibilitychange'];

export function watchNetwork(onChange: () => void): () => void {
  for (const event of events) window.addEventListener(event, onChange);
  return () => {
    for (const event of events) window.removeEventListener(event, onChange);
  };
}
