import type {Language} from '../i18n';
import type {TextSize} from '../theme';
import type {KeyValueStorageAdapter} from '../types/adapters';
import {Store} from '../utils/Store';

const STORAGE_KEY = 'preferences';

export interface Preferences {
  language: Language | 'device';
  textSize: TextSize;
}

const DEFAULT_PREFERENCES: Preferences = {
  language: 'device',
  textSize: 'standard',
};

/** Display choices. They outlive a sign-out, so that the sign-in screen stays readable. */
export class DevicePreferences {
  readonly values = new Store(DEFAULT_PREFERENCES);

  constructor(private readonly storage: KeyValueStorageAdapter) {}

  async restore(): Promise<void> {
    const json = await this.storage.getItem(STORAGE_KEY);
    if (json !== null) {
      this.values.setState({...DEFAULT_PREFERENCES, ...JSON.parse(json)});
    }
  }

  update(changes: Partial<Preferences>): Promise<void> {
    const values = {...this.values.getState(), ...changes};
    this.values.setState(values);
    return this.storage.setItem(STORAGE_KEY, JSON.stringify(values));
  }
}
