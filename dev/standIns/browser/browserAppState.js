/* eslint-env browser */

/** The app is active while its tab is visible. */
export const createBrowserAppState = () => ({
  onChange: listener => {
    const handleChange = () => listener(document.visibilityState === 'visible');
    document.addEventListener('visibilitychange', handleChange);
    return () => document.removeEventListener('visibilitychange', handleChange);
  },
});
