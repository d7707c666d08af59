import type { Dependencies } from './dependencies';
import { evaluateRooms } from './evaluateRooms';
import { refreshWeather } from './outdoor';
import { syncSmartHome } from './syncSmartHome';

/** Reads every source once, with the stored coordinates, and evaluates. Needs no mounted UI. */
export async function runBackgroundEvaluation(dependencies: Dependencies): Promise<void> {
  try {
    await Promise.all([refreshWeather(dependencies), syncSmartHome(dependencies)]);
    await evaluateRooms(dependencies, { shouldNotify: true });
  } finally {
    dependencies.smartHome.closeConnection();
  }
}
