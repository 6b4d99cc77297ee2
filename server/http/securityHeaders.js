import helmet from 'helmet';

export function securityHeaders({ publicUrl }) {
  const own = ["'self'", publicUrl];
  // A live class streams from whichever host the instructor names.
  const streams = [...own, 'https:', 'blob:'];
  return helmet({
    contentSecurityPolicy: {
      directives: {
        'connect-src': streams,
        'media-src': streams,
        'img-src': [...own, 'data:', 'blob:'],
        'font-src': ["'self'"],
        'style-src': ["'self'", "'unsafe-inline'"],
        'worker-src': ["'self'", 'blob:'],
        'upgrade-insecure-requests': publicUrl.startsWith('https:') ? [] : null,
      },
    },
  });
}
