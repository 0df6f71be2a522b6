import DiagnosticsScreen from './DiagnosticsScreen';

export const diagnosticsScreens = {Diagnostics: DiagnosticsScreen};
