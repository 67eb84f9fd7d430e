import type { AppLifecycle } from '../../src/services/appLifecycle.service';

import { Emitter } from './Emitter';

export class FakeAppLifecycle implements AppLifecycle {
  private isActive = true;
  private readonly emitter = new Emitter();

  isForeground = (): boolean => this.isActive;
  subscribeToForeground = this.emitter.subscribe;

  enterBackground(): void {
    this.isActive = false;
  }

  enterForeground(): void {
    this.isActive = true;
    this.emitter.emit();
  }
}
