import type { Network } from '../../src/services/network.service';

import { Emitter } from './Emitter';

export class FakeNetwork implements Network {
  private isConnected = true;
  private readonly emitter = new Emitter<boolean>();

  isOnline = (): Promise<boolean> => Promise.resolve(this.isConnected);
  subscribeToStatus = this.emitter.subscribe;

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.emitter.emit(isOnline);
  }
}
