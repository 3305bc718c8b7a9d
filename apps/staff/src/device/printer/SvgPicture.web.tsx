/** Fills its parent. As an image it can run nothing, whatever it holds. */
export const SvgPicture = ({ svg }: { svg: string }) => (
  <img alt="" width="100%" src={`data:image/svg+xml,${encodeURIComponent(svg)}`} />
);
