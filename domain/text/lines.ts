/** From 0 to 1 across the upright picture, with the origin at the top left. */
export interface TextBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A line of recognised text. Lines with boxes come in any order; lines without come in reading order. */
export interface TextLine {
  text: string;
  box?: TextBox;
  /** The reader saw writing here but could not settle what it says. A figure on such a line is put to the driver. */
  doubtful?: boolean;
}
