addEventListener('load', () => navigator.serviceWorker?.register('/service-worker.js'));
