package expo.modules.camera.analyzers

import android.os.Bundle
import android.os.Handler
import android.os.Looper
import androidx.camera.core.ImageAnalysis
import androidx.camera.core.ImageProxy
import expo.modules.camera.records.BarcodeType
import expo.modules.camera.utils.BarCodeScannerResult
import java.util.concurrent.Executors
import zxingcpp.BarcodeReader
import zxingcpp.BarcodeReader.Format

private val TYPES = mapOf(
  Format.AZTEC to BarcodeType.AZTEC,
  Format.CODABAR to BarcodeType.CODABAR,
  Format.CODE_39 to BarcodeType.CODE39,
  Format.CODE_93 to BarcodeType.CODE93,
  Format.CODE_128 to BarcodeType.CODE128,
  Format.DATA_MATRIX to BarcodeType.DATAMATRIX,
  Format.EAN_8 to BarcodeType.EAN8,
  Format.EAN_13 to BarcodeType.EAN13,
  Format.ITF to BarcodeType.ITF14,
  Format.PDF_417 to BarcodeType.PDF417,
  Format.QR_CODE to BarcodeType.QR,
  Format.UPC_A to BarcodeType.UPCA,
  Format.UPC_E to BarcodeType.UPCE
)

/** CameraView calls its analyzer on the main thread, and holds back further frames until this one is closed. */
private val decoding = Executors.newSingleThreadExecutor()

/** Takes the place of expo-camera's BarcodeAnalyzer. It reports a code's text, and not where it is. */
class ZxingAnalyzer(
  types: List<BarcodeType>,
  private val onFound: (BarCodeScannerResult) -> Unit
) : ImageAnalysis.Analyzer {
  private val main = Handler(Looper.getMainLooper())
  private val reader = BarcodeReader(
    BarcodeReader.Options(
      formats = TYPES.filterValues { it in types }.keys,
      tryHarder = true,
      tryRotate = true,
      tryInvert = true,
      tryDownscale = true,
      maxNumberOfSymbols = 1
    )
  )

  override fun analyze(image: ImageProxy) {
    decoding.execute {
      // A frame can be taken away while it is read, when the camera closes.
      val code = runCatching { image.use { reader.read(it) } }.getOrNull()?.firstOrNull() ?: return@execute
      val type = TYPES[code.format] ?: return@execute
      // ITF has no fixed length, so part of a label would pass for a whole one.
      if (type == BarcodeType.ITF14 && code.text?.length != 14) return@execute
      val found = BarCodeScannerResult(type.mapToBarcode(), code.text, code.text, Bundle(), mutableListOf(), 0, 0)
      main.post { onFound(found) }
    }
  }
}
