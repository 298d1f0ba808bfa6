import type {
  AlphaType,
  BlendMode,
  ClipOp,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  StrokeCap,
  StrokeJoin,
  TextAlign,
  TextDirection,
} from '@shopify/react-native-skia';

// The values of Skia's enums. Importing the enums themselves would load React Native.

export const JPEG_FORMAT: ImageFormat.JPEG = 3;
export const PNG_FORMAT: ImageFormat.PNG = 4;
export const RGBA_8888: ColorType.RGBA_8888 = 4;
export const UNPREMULTIPLIED: AlphaType.Unpremul = 3;

export const LINEAR_FILTER: FilterMode.Linear = 1;
export const NEAREST_MIPMAP: MipmapMode.Nearest = 1;
export const INTERSECT: ClipOp.Intersect = 1;
export const SOURCE_IN: BlendMode.SrcIn = 5;

export const STROKE_STYLE: PaintStyle.Stroke = 1;
export const ROUND_CAP: StrokeCap.Round = 1;
export const ROUND_JOIN: StrokeJoin.Round = 1;

export const RIGHT_TO_LEFT: TextDirection.RTL = 0;
export const LEFT_TO_RIGHT: TextDirection.LTR = 1;
export const TEXT_ALIGNMENTS: {
  right: TextAlign.Right;
  center: TextAlign.Center;
  start: TextAlign.Start;
} = { right: 1, center: 2, start: 4 };
