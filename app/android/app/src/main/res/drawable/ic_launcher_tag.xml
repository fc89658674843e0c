<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="512"
    android:viewportHeight="512">
    <group android:pivotX="256" android:pivotY="256" android:rotation="35" android:scaleX="0.7" android:scaleY="0.7">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M256,92l98,88v214a20,20 0,0 1,-20 20H178a20,20 0,0 1,-20 -20V180zM236,176a20,20 0,1 0,40 0a20,20 0,1 0,-40 0zM192,262h16v116h-16zM220,262h8v116h-8zM240,262h24v116h-24zM276,262h8v116h-8zM300,262h20v116h-20z" />
    </group>
</vector>
