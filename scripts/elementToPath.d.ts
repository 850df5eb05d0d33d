declare module 'element-to-path' {
  export default function elementToPath(element: {
    name: string;
    attributes: object;
  }): string;
}
