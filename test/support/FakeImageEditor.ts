export class FakeImageEditor {}
