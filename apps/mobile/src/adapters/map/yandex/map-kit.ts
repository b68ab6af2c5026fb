import type { Language } from '@mobility/domain';
import type { MonitoringAdapter } from '../../monitoring/monitoring-adapter.ts';
import { YamapInstance } from './yamap.ts';

/** Yandex documents no Mongolian locale. Russian labels are at least in Cyrillic. */
const LOCALES: Record<Language, string> = { mn: 'ru_RU', en: 'en_US' };

/** The state of the MapKit SDK, which all maps of the process share. */
export class MapKit {
  readonly #apiKey: string;
  readonly #monitoring: MonitoringAdapter;
  #initialization: Promise<boolean> | undefined;
  #hasLoadedMap = false;

  constructor(apiKey: string, monitoring: MonitoringAdapter) {
    this.#apiKey = apiKey;
    this.#monitoring = monitoring;
  }

  /** `initialize` does not validate the key, so only a loaded map shows that the provider works. */
  get hasLoadedMap(): boolean {
    return this.#hasLoadedMap;
  }

  recordLoadedMap(): void {
    this.#hasLoadedMap = true;
  }

  /** Resolves to whether a map can be mounted. The first `language` applies until a restart. */
  initialize(language: Language): Promise<boolean> {
    this.#initialization ??= this.#initializeSdk(language);
    return this.#initialization;
  }

  async #initializeSdk(language: Language): Promise<boolean> {
    await YamapInstance.setLocale(LOCALES[language]).catch(this.#monitoring.reportError);
    try {
      await YamapInstance.init(this.#apiKey);
      return true;
    } catch (error) {
      this.#monitoring.reportError(error);
      this.#initialization = undefined;
      return false;
    }
  }
}
