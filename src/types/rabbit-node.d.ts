declare module 'rabbit-node' {
  export function zg2uni(zawgyiText: string): string;
}
