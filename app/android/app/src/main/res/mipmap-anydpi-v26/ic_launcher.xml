<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/tint" />
    <foreground android:drawable="@drawable/ic_launcher_tag" />
    <monochrome android:drawable="@drawable/ic_launcher_tag" />
</adaptive-icon>
