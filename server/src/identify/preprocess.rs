use std::io::Cursor;

use image::codecs::jpeg::JpegDecoder;
use image::imageops::{self, FilterType};
use image::{DynamicImage, ImageDecoder, ImageResult, RgbImage};

use crate::error::{ApiError, ApiResult};

pub(super) const INPUT_SIDE_PIXELS: u32 = 224;

/// Returns the centered square of the photo, upright and `INPUT_SIDE_PIXELS` a side.
pub fn prepare_input_image(jpeg: &[u8]) -> ApiResult<RgbImage> {
    decode_center_square(jpeg).map_err(|error| {
        ApiError::UnsupportedMediaType(format!("cannot decode the photo: {error}"))
    })
}

fn decode_center_square(jpeg: &[u8]) -> ImageResult<RgbImage> {
    let mut decoder = JpegDecoder::new(Cursor::new(jpeg))?;
    let orientation = decoder.orientation()?;
    let photo = DynamicImage::from_decoder(decoder)?.into_rgb8();

    let (width, height) = photo.dimensions();
    let side = width.min(height);
    let square = imageops::crop_imm(&photo, (width - side) / 2, (height - side) / 2, side, side);
    // `Triangle` is bilinear, with a kernel that widens when downscaling to prevent aliasing.
    let mut input = DynamicImage::from(imageops::resize(
        &*square,
        INPUT_SIDE_PIXELS,
        INPUT_SIDE_PIXELS,
        FilterType::Triangle,
    ));
    // The centered square is the same in every orientation, so only the small image is rotated.
    input.apply_orientation(orientation);
    Ok(input.into_rgb8())
}

#[cfg(test)]
mod tests {
    use image::codecs::jpeg::JpegEncoder;
    use image::{GrayImage, ImageEncoder, Luma};

    use super::*;

    /// A big-endian TIFF header and one entry: Orientation = 6, rotate 90° clockwise.
    const EXIF_ROTATE_90: &[u8] =
        b"MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";

    /// Encodes a grayscale JPEG of white and black columns.
    fn encode_columns(width: u32, height: u32, exif: &[u8], is_white: fn(u32) -> bool) -> Vec<u8> {
        let image = GrayImage::from_fn(width, height, |x, _| Luma([255 * u8::from(is_white(x))]));
        let mut jpeg = Vec::new();
        let mut encoder = JpegEncoder::new(&mut jpeg);
        encoder.set_exif_metadata(exif.to_vec()).unwrap();
        encoder.encode_image(&image).unwrap();
        jpeg
    }

    #[test]
    fn keeps_only_the_centered_square() {
        let jpeg = encode_columns(96, 32, &[], |x| (32..64).contains(&x));

        let image = prepare_input_image(&jpeg).unwrap();

        assert_eq!(image.dimensions(), (224, 224));
        assert!(image.iter().all(|&value| value > 245));
    }

    #[test]
    fn applies_the_exif_orientation() {
        let jpeg = encode_columns(32, 32, EXIF_ROTATE_90, |x| x < 16);

        let image = prepare_input_image(&jpeg).unwrap();

        assert!(image[(200, 20)][0] > 245, "the top half must be white");
        assert!(image[(20, 200)][0] < 10, "the bottom half must be black");
    }

    #[test]
    fn averages_detail_finer_than_an_output_pixel() {
        let jpeg = encode_columns(672, 672, &[], |x| x % 2 == 0);

        let image = prepare_input_image(&jpeg).unwrap();

        assert!(image.iter().all(|value| (100..156).contains(value)));
    }

    #[test]
    fn rejects_a_corrupt_jpeg() {
        let result = prepare_input_image(b"\xff\xd8\xff");

        assert!(matches!(result, Err(ApiError::UnsupportedMediaType(_))));
    }
}
