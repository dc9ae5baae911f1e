// The worker caches every file of the build, so the app then loads with no server.
if (!__DEV__) void navigator.serviceWorker?.register('/sw.js');

export {};
