export class FakeBarcodeScanner {}
