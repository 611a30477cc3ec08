import app from '@toeboard/mobile/app.json' with { type: 'json' };

// The app's own settings, with its pictures found from this folder.
const { expo } = JSON.parse(JSON.stringify(app).replaceAll('./assets/', '../../mobile/assets/'));

export default { ...expo, plugins: [...expo.plugins, 'expo-dev-client'] };
