import './src/services/alerts/background-task';
import { registerRootComponent } from 'expo';
import { Root } from './app/root';
import { startCrashReports } from './src/services/crash-reports';
import { startSession } from './src/services/session';

startCrashReports();
void startSession();
registerRootComponent(Root);
