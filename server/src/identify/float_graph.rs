//! Runs a quantized MobileNet V2 on tract's float kernels, because tract's TFLite importer rejects
//! its quantized `ADD`. Only what the pinned files use is supported: per-tensor uint8 quantization,
//! SAME padding and no fused activations.

use std::collections::HashMap;

use anyhow::{Context, Result, bail};
use image::RgbImage;
use tract_tflite::internal::TypedOp;
use tract_tflite::internal::tract_core::ops::cnn::{Conv, KernelFormat, PaddingSpec, PoolSpec};
use tract_tflite::internal::tract_core::ops::math;
use tract_tflite::internal::tract_core::ops::nn::{DataFormat, Reduce, Reducer, Softmax};
use tract_tflite::prelude::tract_ndarray::Array4;
use tract_tflite::prelude::*;
use tract_tflite::tflite::{BuiltinOperator, Operator};

use super::preprocess::INPUT_SIDE_PIXELS;
use super::tflite_file::TfliteFile;

/// NCHW, as is every activation of the graph. The file's tensors are NHWC.
const INPUT_SHAPE: [usize; 4] = [1, 3, INPUT_SIDE_PIXELS as usize, INPUT_SIDE_PIXELS as usize];

pub struct FloatGraph {
    plan: Arc<TypedRunnableModel>,
}

impl FloatGraph {
    pub fn from_tflite(bytes: &[u8]) -> Result<Self> {
        let builder = GraphBuilder {
            file: TfliteFile::from_bytes(bytes)?,
            model: TypedModel::default(),
            outlets: HashMap::new(),
        };
        let plan = builder.build_model()?.into_optimized()?.into_runnable()?;
        Ok(Self { plan })
    }

    pub fn run_inference(&self, image: &RgbImage) -> Result<Vec<f32>> {
        let input = Array4::from_shape_fn(INPUT_SHAPE, |(_, channel, y, x)| {
            (f32::from(image[(x as u32, y as u32)][channel]) - 128.0) / 128.0
        });
        let outputs = self.plan.run(tvec![input.into_tvalue()])?;
        Ok(outputs[0].to_plain_array_view()?.iter().copied().collect())
    }
}

struct GraphBuilder<'a> {
    file: TfliteFile<'a>,
    model: TypedModel,
    /// The outlet that computes each of the file's tensors, by tensor index.
    outlets: HashMap<i32, OutletId>,
}

impl GraphBuilder<'_> {
    fn build_model(mut self) -> Result<TypedModel> {
        let subgraph = self.file.subgraph;
        let input_index = subgraph.inputs().context("graph has no inputs")?.get(0);
        let source = self.model.add_source("image", f32::fact(INPUT_SHAPE))?;
        self.outlets.insert(input_index, source);

        for operator in subgraph.operators().context("graph has no operators")? {
            let output_index = operator
                .outputs()
                .context("operator has no outputs")?
                .get(0);
            let output = self.add_operator(operator)?;
            let clamped_output = self.add_clamp(output, output_index)?;
            self.outlets.insert(output_index, clamped_output);
        }

        let output_index = subgraph.outputs().context("graph has no outputs")?.get(0);
        self.model
            .select_output_outlets(&[self.outlets[&output_index]])?;
        Ok(self.model)
    }

    fn add_operator(&mut self, operator: Operator) -> Result<OutletId> {
        let inputs: Vec<i32> = operator.inputs().into_iter().flatten().collect();
        let input = self.outlets[&inputs[0]];
        match self.file.get_operator_code(operator)? {
            BuiltinOperator::CONV_2D => {
                let options = operator.builtin_options_as_conv_2_doptions();
                let stride = options.context("CONV_2D has no options")?.stride_w();
                let kernel = self.file.dequantize_tensor(inputs[1])?;
                self.add_convolution(&inputs, kernel.permute_axes(&[0, 3, 1, 2])?, stride, 1)
            }
            BuiltinOperator::DEPTHWISE_CONV_2D => {
                let options = operator.builtin_options_as_depthwise_conv_2_doptions();
                let stride = options
                    .context("DEPTHWISE_CONV_2D has no options")?
                    .stride_w();
                let kernel = self.file.dequantize_tensor(inputs[1])?;
                let kernel = kernel.permute_axes(&[3, 0, 1, 2])?;
                let group_count = kernel.shape()[0];
                self.add_convolution(&inputs, kernel, stride, group_count)
            }
            BuiltinOperator::FULLY_CONNECTED => {
                let weights = self.file.dequantize_tensor(inputs[1])?;
                let kernel_shape = [weights.shape(), &[1, 1]].concat();
                self.add_convolution(&inputs, weights.into_shape(&kernel_shape)?, 1, 1)
            }
            BuiltinOperator::ADD => self.add_node(math::add(), &[input, self.outlets[&inputs[1]]]),
            BuiltinOperator::AVERAGE_POOL_2D => self.add_spatial_mean(input),
            BuiltinOperator::SOFTMAX => {
                self.add_node(Softmax::new(tvec![1], None, Default::default()), &[input])
            }
            code => bail!("unsupported operator {code:?}"),
        }
    }

    /// `inputs` holds the tensor indexes of the input, the weights and the bias. `kernel` is OIHW.
    fn add_convolution(
        &mut self,
        inputs: &[i32],
        kernel: Tensor,
        stride: i32,
        group_count: usize,
    ) -> Result<OutletId> {
        let pool_spec = PoolSpec {
            data_format: DataFormat::NCHW,
            kernel_shape: kernel.shape()[2..].into(),
            padding: PaddingSpec::SameUpper,
            dilations: None,
            strides: Some(tvec![usize::try_from(stride)?; 2]),
            input_channels: kernel.shape()[1] * group_count,
            output_channels: kernel.shape()[0],
        };
        let convolution = Conv::new(pool_spec, KernelFormat::OIHW, group_count, None);
        let kernel = self.add_constant(kernel)?;
        let bias = self.add_constant(self.file.dequantize_tensor(inputs[2])?)?;
        self.add_node(convolution, &[self.outlets[&inputs[0]], kernel, bias])
    }

    fn add_spatial_mean(&mut self, input: OutletId) -> Result<OutletId> {
        let shape = &self.model.outlet_fact(input)?.shape;
        let shape = shape
            .as_concrete()
            .context("the pooled shape is symbolic")?;
        let divisor = self.add_scalar((shape[2] * shape[3]) as f32)?;
        let sum = self.add_node(Reduce::new(tvec![2, 3], Reducer::Sum), &[input])?;
        self.add_node(math::div(), &[sum, divisor])
    }

    /// The files have no ReLU6 operator: saturation at a tensor's quantized range implements it.
    fn add_clamp(&mut self, input: OutletId, tensor_index: i32) -> Result<OutletId> {
        let quantization = self.file.get_quantization(tensor_index)?;
        let lower_bound = self.add_scalar(quantization.dequantize_value(u8::MIN))?;
        let upper_bound = self.add_scalar(quantization.dequantize_value(u8::MAX))?;
        let bounded_below = self.add_node(math::max(), &[input, lower_bound])?;
        self.add_node(math::min(), &[bounded_below, upper_bound])
    }

    fn add_scalar(&mut self, value: f32) -> Result<OutletId> {
        self.add_constant(tensor0(value).broadcast_into_rank(INPUT_SHAPE.len())?)
    }

    fn add_constant(&mut self, tensor: Tensor) -> Result<OutletId> {
        let name = format!("constant_{}", self.model.nodes.len());
        self.model.add_const(name, tensor)
    }

    fn add_node(&mut self, operation: impl TypedOp, inputs: &[OutletId]) -> Result<OutletId> {
        let name = format!("node_{}", self.model.nodes.len());
        Ok(self.model.wire_node(name, operation, inputs)?[0])
    }
}
