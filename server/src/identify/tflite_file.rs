use anyhow::{Context, Result, bail};
use tract_tflite::prelude::Tensor;
use tract_tflite::tflite::{self, BuiltinOperator, Model, Operator, SubGraph, TensorType};

/// Read access to the FlatBuffer of a quantized TensorFlow Lite model.
pub struct TfliteFile<'a> {
    model: Model<'a>,
    pub subgraph: SubGraph<'a>,
}

pub struct Quantization {
    scale: f32,
    zero_point: i64,
}

impl Quantization {
    pub fn dequantize_value(&self, value: impl Into<i64>) -> f32 {
        (value.into() - self.zero_point) as f32 * self.scale
    }
}

impl<'a> TfliteFile<'a> {
    pub fn from_bytes(bytes: &'a [u8]) -> Result<Self> {
        let model = tflite::root_as_model(bytes)?;
        let subgraph = model.subgraphs().context("model has no graph")?.get(0);
        Ok(Self { model, subgraph })
    }

    pub fn get_operator_code(&self, operator: Operator) -> Result<BuiltinOperator> {
        let codes = self
            .model
            .operator_codes()
            .context("model has no operator codes")?;
        let code = codes.get(operator.opcode_index().try_into()?);
        // The pinned files predate the 32-bit `builtin_code` field.
        Ok(BuiltinOperator(code.deprecated_builtin_code().into()))
    }

    pub fn get_quantization(&self, tensor_index: i32) -> Result<Quantization> {
        let parameters = self.get_tensor(tensor_index)?.quantization();
        let (scales, zero_points) = parameters
            .and_then(|parameters| parameters.scale().zip(parameters.zero_point()))
            .with_context(|| format!("tensor {tensor_index} is not quantized"))?;
        Ok(Quantization {
            scale: scales.get(0),
            zero_point: zero_points.get(0),
        })
    }

    /// Converts uint8 weights or int32 biases to floats.
    pub fn dequantize_tensor(&self, tensor_index: i32) -> Result<Tensor> {
        let tensor = self.get_tensor(tensor_index)?;
        let quantization = self.get_quantization(tensor_index)?;
        let buffers = self.model.buffers().context("model has no buffers")?;
        let data = buffers.get(tensor.buffer().try_into()?).data();
        let data = data.with_context(|| format!("tensor {tensor_index} is not a constant"))?;

        let values: Vec<f32> = match tensor.type_() {
            TensorType::UINT8 => data
                .iter()
                .map(|value| quantization.dequantize_value(value))
                .collect(),
            TensorType::INT32 => {
                let (words, _) = data.bytes().as_chunks();
                let integers = words.iter().copied().map(i32::from_le_bytes);
                integers
                    .map(|value| quantization.dequantize_value(value))
                    .collect()
            }
            tensor_type => bail!("tensor {tensor_index} has unsupported type {tensor_type:?}"),
        };
        let dimensions = tensor.shape().into_iter().flatten();
        let shape: Vec<usize> = dimensions.map(usize::try_from).collect::<Result<_, _>>()?;
        Tensor::from_shape(&shape, &values)
    }

    fn get_tensor(&self, tensor_index: i32) -> Result<tflite::Tensor<'a>> {
        let tensors = self.subgraph.tensors().context("graph has no tensors")?;
        Ok(tensors.get(tensor_index.try_into()?))
    }
}
